import styles from './table.module.css';

interface TableCheckboxProps {
  label: string;
  state: boolean | 'mixed';
  tabIndex?: -1;
  onToggle(isShiftHeld: boolean): void;
}

export function TableCheckbox({ label, state, tabIndex, onToggle }: TableCheckboxProps) {
  return (
    // A click beside the box must not open the row's load.
    <label className={styles.checkbox} onClick={(event) => event.stopPropagation()}>
      <input
        type="checkbox"
        aria-label={label}
        tabIndex={tabIndex}
        checked={state === true}
        ref={(input) => {
          if (input) input.indeterminate = state === 'mixed';
        }}
        onChange={(event) => onToggle((event.nativeEvent as MouseEvent).shiftKey)}
      />
    </label>
  );
}
