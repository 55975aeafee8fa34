/* A text input shows its focus on its frame. */
:is(a, button, [role][tabindex='0'], input[type='checkbox']):focus-visible {
  outline: 2px solid var(--color-primary);
  outline-offset: -2px;
  /* Separates the outline from a green control. */
  box-shadow: inset 0 0 0 4px var(--color-surface);
}

/* A visited tab stays mounted behind the open one, where the Tab key would reach its controls. */
[aria-hidden='true']:has(h1) {
  visibility: hidden;
}

html {
  scrollbar-color: color-mix(in srgb, var(--color-foreground-muted) 45%, transparent) transparent;
}
