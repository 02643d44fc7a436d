import { getInitials } from "../initials";

test.each([
  ["Heinz", "H"],
  ["Özlem von Oertzen", "ÖO"],
  ["Prof. Dr. Ute Lindhorst", "UL"],
  ["H. Brammer jun.", "HB"],
  ["", ""],
])("the initials of '%s' are '%s'", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
