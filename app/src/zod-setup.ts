import * as z from "zod";

// Imported before any schema is made: zod would otherwise probe `eval`, which the content policy forbids.
z.config({ jitless: true });
