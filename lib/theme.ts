/** Every design value of the app. No color or font size is written anywhere else. */

export const colors = {
  background: "#E6EBF1",
  card: "#FFFFFF",
  inset: "#F1F5F9",
  track: "#D5DDE7",
  outline: "#CBD5E1",
  divider: "#E2E8F0",
  /** Borders of unchecked controls and chevrons: 3:1 on white. */
  control: "#8593A8",
  text: "#0F172A",
  textSecondary: "#475569",
  /** Reaches 4.5:1 on white only. */
  placeholder: "#64748B",
  brand: "#0A3049",
  brandPressed: "#1C4662",
  onBrand: "#FFFFFF",
  onBrandSecondary: "#C9D4DC",
  successOnBrand: "#4ADE80",
  warningOnBrand: "#FBBF24",
  accent: "#2563EB",
  link: "#1D4ED8",
  tint: "#DBEAFE",
  disabled: "#DDE4ED",
  pressed: "rgba(15, 23, 42, 0.06)",
  scrim: "rgba(15, 23, 42, 0.5)",
  /** Behind full-screen photos. */
  viewer: "#000000",
  transparent: "transparent",
} as const;

export type Tone = "neutral" | "accent" | "success" | "warning" | "danger";

type ToneColors = Record<"background" | "badge" | "border" | "icon" | "text", string>;

export const tones: Record<Tone, ToneColors> = {
  neutral: {
    background: colors.card,
    badge: colors.inset,
    border: colors.outline,
    icon: colors.textSecondary,
    text: "#334155",
  },
  accent: {
    background: "#EFF6FF",
    badge: colors.tint,
    border: "#BFDBFE",
    icon: colors.accent,
    text: colors.link,
  },
  success: {
    background: "#F0FDF4",
    badge: "#DCFCE7",
    border: "#BBF7D0",
    icon: "#15803D",
    text: "#166534",
  },
  warning: {
    background: "#FFFBEB",
    badge: "#FEF3C7",
    border: "#FDE68A",
    icon: "#B45309",
    text: "#92400E",
  },
  danger: {
    background: "#FEF2F2",
    badge: "#FEE2E2",
    border: "#FECACA",
    icon: "#DC2626",
    text: "#B91C1C",
  },
};

/** The colors that text and icons can take, by meaning. */
export const textColors = {
  primary: colors.text,
  secondary: colors.textSecondary,
  placeholder: colors.placeholder,
  brand: colors.brand,
  inverse: colors.onBrand,
  inverseSecondary: colors.onBrandSecondary,
  neutral: tones.neutral.text,
  accent: tones.accent.text,
  success: tones.success.text,
  warning: tones.warning.text,
  danger: tones.danger.text,
} as const;

export type TextTone = keyof typeof textColors;

export const avatarColors = [
  { background: "#DBEAFE", text: "#1E3A8A" },
  { background: "#FEF3C7", text: "#78350F" },
  { background: "#DCFCE7", text: "#14532D" },
  { background: "#EDE9FE", text: "#4C1D95" },
  { background: "#FFE4E6", text: "#881337" },
  { background: "#CFFAFE", text: "#164E63" },
  { background: "#FFEDD5", text: "#7C2D12" },
] as const;

/** One font file a weight: Android cannot select a custom font's file by `fontWeight`. */
export const fonts = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

export type FontWeight = keyof typeof fonts;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 26, letterSpacing: -0.2 },
  rowTitle: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  metadata: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1.4,
    textTransform: "uppercase",
  },
} as const;

export type TextVariant = keyof typeof typography;

/** The largest system text scale that the app follows. */
export const MAX_FONT_SCALE = 2;

/** Text inside a `TextInput`. It sets no line height, which misaligns a single line on iOS. */
export const inputTypography = {
  fontFamily: fonts.regular,
  fontSize: 16,
  color: colors.text,
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 } as const;

export const radius = { tile: 8, control: 10, card: 12, panel: 16, sheet: 24, full: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 48,
  buttonLarge: 56,
  row: 56,
  iconTile: 32,
  statusBar: 4,
} as const;

export const shadows = {
  card: "0px 1px 2px rgba(15, 23, 42, 0.06)",
  raised: "0px 1px 3px rgba(15, 23, 42, 0.16)",
  floating: "0px 8px 24px rgba(15, 23, 42, 0.24)",
  focus: "0px 0px 0px 3px rgba(37, 99, 235, 0.16)",
  invalidFocus: "0px 0px 0px 3px rgba(220, 38, 38, 0.14)",
} as const;

export const durationsMs = { fast: 150, standard: 250 } as const;

export const opacity = { pressed: 0.65, disabled: 0.45 } as const;
