export const spacing = { xs: 4, sm: 8, md: 12, card: 14, lg: 16, xl: 24 };

export const radii = {
  chip: 10,
  input: 12,
  card: 16,
  hero: 18,
  button: 24,
  sheet: 24,
  pill: 999,
};

export const sizes = { touchTarget: 44, control: 48, header: 52 };

/** Durations in milliseconds. */
export const durations = { entrance: 280, stagger: 40, overlay: 240 };
