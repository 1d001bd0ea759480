export const share = (part, whole) =>
  `${part}/${whole} (${whole ? ((100 * part) / whole).toFixed(1) : "–"}%)`;

export function printList(title, items) {
  if (items.length > 0) console.log(`  ${title} (${items.length}): ${items.join("; ")}`);
}
