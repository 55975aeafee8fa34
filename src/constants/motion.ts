// Reanimated skips these animations when the system asks for reduced motion.
export const durationsMs = { entrance: 180, indicatorSlide: 220, skeletonPulse: 900 };

export const PRESSED_STYLE = { opacity: 0.7, transform: [{ scale: 0.985 }] };
/** A lower opacity would take the contrast of a hovered button's label below 4.5. */
export const HOVERED_STYLE = { opacity: 0.92 };
