/** Wikipedia's go-to-title search, which still lands somewhere useful when a title has moved. */
export const encyclopediaUrl = ({ encyclopediaSlug, name }) =>
  `https://en.wikipedia.org/wiki/Special:Search?go=Go&search=${encodeURIComponent(encyclopediaSlug ?? name)}`;
