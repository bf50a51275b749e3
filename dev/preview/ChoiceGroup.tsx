type ChoiceGroupProps<Value> = {
  title: string;
  choices: readonly { label: string; value: Value; description?: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

export function ChoiceGroup<Value>({ title, choices, value, onChange }: ChoiceGroupProps<Value>) {
  return (
    <fieldset>
      <legend>{title}</legend>
      {choices.map((choice) => (
        <button
          key={choice.label}
          aria-pressed={JSON.stringify(choice.value) === JSON.stringify(value)}
          onClick={() => onChange(choice.value)}
        >
          {choice.label}
          {choice.description && <small>{choice.description}</small>}
        </button>
      ))}
    </fieldset>
  );
}
