const FIR = "#1F4D36";
const SAND = "#EBE0C9";

// The right half of a stag's head; the left is its mirror image.
const HALF = `
  <path d="M-.3 5h6l2.2 2.5C12 3 18 1.500 23 3c-2 6-7 9.500-13 10-.5 6-3.500 9-5 15-.600 3-2.500 5-5.300 5z"/>
  <g fill="none" stroke-width="3.200" stroke-linecap="round" stroke="currentColor">
    <path d="M4 5C8-4 21-5 22-18q.3-6-3-11"/>
    <path d="M9-1Q5-5 5-11M16.500-6Q11-11 11-18M20.500-12q7-1 10-7M22-21q4-1.500 5.500-6" stroke-width="2.700"/>
  </g>`;

/** A stag's head in a ring, drawn around the origin with a radius of 50. */
export function emblemSvg({
  ground,
  scale = 1,
  color = SAND,
}: {
  ground?: "disc" | "square";
  scale?: number;
  color?: string;
}): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-50 -50 100 100" color="${color}">
    ${ground ? `<circle r="${ground === "disc" ? 50 : 80}" fill="${FIR}"/>` : ""}
    <g transform="scale(${scale})" fill="${color}">
      <circle r="44" fill="none" stroke="${color}" stroke-width="2.400"/>
      ${HALF}<g transform="scale(-1 1)">${HALF}</g>
    </g>
  </svg>`;
}
