interface RadioGroupProps<Value> {
  label: string;
  /** Values by their label. */
  options: Record<string, Value>;
  value: Value;
  onChange(value: Value): void;
}

export function RadioGroup<const Value>({
  label,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>) {
  return (
    <div aria-label={label} className="field" role="radiogroup">
      <span>{label}</span>
      <div className="segments">
        {Object.entries(options).map(([optionLabel, optionValue]) => (
          <button
            aria-checked={optionValue === value}
            key={optionLabel}
            onClick={() => onChange(optionValue)}
            role="radio"
          >
            {optionLabel}
          </button>
        ))}
      </div>
    </div>
  );
}
