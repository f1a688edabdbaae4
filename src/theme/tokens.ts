export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 48 } as const;

export const radius = { control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, field: 48, button: 52, settingsRow: 56 } as const;
