const INPUT_STYLE = { minHeight: 48, padding: '0 12px', font: '16px sans-serif' };

/** The date picker adapter as the browser's date input. */
const DatePicker = ({ value, minimumDate, onChange, onDismiss }) => (
  <input
    type="date"
    aria-label="Date picker"
    autoFocus
    defaultValue={value ?? ''}
    min={minimumDate ?? undefined}
    onChange={({ target }) => target.value && target.validity.valid && onChange(target.value)}
    onKeyDown={({ key }) => key === 'Escape' && onDismiss()}
    style={INPUT_STYLE}
  />
);

export default DatePicker;
