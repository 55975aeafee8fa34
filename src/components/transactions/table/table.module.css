.scroller {
  flex: 0 1 auto;
  min-height: 0;
  overflow: auto;
  /* The spacer rows change height on every scroll, which the browser must not compensate for. */
  overflow-anchor: none;
  border: 1px solid var(--color-border);
  border-radius: 16px;
  background: var(--color-surface);
}

.table {
  width: 100%;
  min-width: 940px;
  table-layout: fixed;
  border-spacing: 0;
  color: var(--color-foreground);
  font: 14px/20px Inter_400Regular;
  font-variant-numeric: tabular-nums;
}

.table[role][tabindex]:focus-visible {
  outline: none;
  box-shadow: none;
}

.table:focus-visible .row[data-active='true'] {
  outline: 2px solid var(--color-primary);
  outline-offset: -2px;
}

.table th,
.row td {
  box-sizing: border-box;
  padding: 0 12px;
  overflow: hidden;
  border-bottom: 1px solid var(--color-border);
  text-align: left;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.table th {
  position: sticky;
  top: 0;
  z-index: 1;
  background: var(--color-surface-muted);
  color: var(--color-foreground-muted);
  font: 13px/18px Inter_600SemiBold;
}

.sortButton {
  position: absolute;
  inset: 0;
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 0 12px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.sortButton:hover {
  background: var(--color-border);
}

.table th[aria-sort] {
  color: var(--color-primary);
}

.row {
  background: var(--color-surface);
  cursor: pointer;
}

.row:hover {
  background: var(--color-surface-muted);
}

.row[aria-selected='true'] {
  background: var(--color-primary-container);
}

.table [data-kind='number'],
.table [data-kind='weight'] {
  text-align: right;
}

[data-kind='number'] .sortButton,
[data-kind='weight'] .sortButton {
  flex-direction: row-reverse;
}

.row [data-kind='weight'] {
  font-family: Inter_600SemiBold;
}

.row [data-kind='detail'] {
  color: var(--color-foreground-muted);
}

@media (width < 1600px) {
  .table [data-kind='detail'] {
    display: none;
  }
}

/* The table scrolls sideways in such a window, and the weight stays in view. */
@media (width < 1240px) {
  .table [data-kind='weight'] {
    position: sticky;
    right: 0;
    border-left: 1px solid var(--color-border);
  }

  .row [data-kind='weight'] {
    background: inherit;
  }
}

.table [data-kind='checkbox'] {
  width: 44px;
  padding: 0;
}

.checkbox {
  display: grid;
  place-items: center;
  height: 34px;
  padding-left: 4px;
  cursor: pointer;
}

.checkbox input {
  width: 16px;
  height: 16px;
  margin: 0;
  accent-color: var(--color-primary);
  cursor: inherit;
}

.checkbox input[type='checkbox']:focus-visible {
  outline-offset: 2px;
  box-shadow: none;
}
