/** A category stores its hex value, so each one suits both themes. Names key `common:colors`. */
export const CATEGORY_COLORS = [
  { name: 'blue', hex: '#4C7FC0' },
  { name: 'green', hex: '#2F9E6B' },
  { name: 'gold', hex: '#E0A32E' },
  { name: 'purple', hex: '#9A68C8' },
  { name: 'coral', hex: '#EE7B64' },
  { name: 'teal', hex: '#2A9DA5' },
  { name: 'pink', hex: '#D9669F' },
  { name: 'red', hex: '#C8465A' },
  { name: 'olive', hex: '#8A9A3B' },
  { name: 'grey', hex: '#8A837B' },
] as const;
