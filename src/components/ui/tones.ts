/** The tinted backgrounds of pills, banners and icon circles, each with its text color. */
export const TONES = {
  success: { backgroundClass: "bg-primary-soft", color: "primary-strong" },
  warning: { backgroundClass: "bg-warning-soft", color: "warning" },
  danger: { backgroundClass: "bg-danger-soft", color: "danger" },
  info: { backgroundClass: "bg-info-soft", color: "info" },
  neutral: { backgroundClass: "bg-subtle", color: "muted" },
  /** For use over a photo. */
  overlay: { backgroundClass: "bg-scrim/75", color: "on-scrim" },
} as const;

export type Tone = keyof typeof TONES;
