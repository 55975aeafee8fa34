import './document.css';

import { kebabCase } from 'es-toolkit';
import { useEffect, useLayoutEffect } from 'react';

import { useTheme } from '@/context/theme-context';

const SPACE_CONTROL_SELECTOR = 'div:is([role="checkbox"], [role="radio"], [role="switch"], [role="tab"])';

/** React Native for Web presses only a button on Space. */
function pressControlOnSpace(event: KeyboardEvent): void {
  const { key, target } = event;
  if (key !== ' ' || !(target instanceof HTMLElement) || !target.matches(SPACE_CONTROL_SELECTOR)) return;
  event.preventDefault();
  if (!event.repeat) target.click();
}

/** Gives style sheets the theme's colors as `--color-*` properties, and completes the keyboard support of controls. */
export function DocumentSetup() {
  const { name, colors } = useTheme();

  useLayoutEffect(() => {
    const { style } = document.documentElement;
    style.setProperty('color-scheme', name);
    for (const [key, color] of Object.entries(colors)) style.setProperty(`--color-${kebabCase(key)}`, color);
  }, [name, colors]);

  useEffect(() => {
    document.addEventListener('keydown', pressControlOnSpace);
    return () => document.removeEventListener('keydown', pressControlOnSpace);
  }, []);

  return null;
}
