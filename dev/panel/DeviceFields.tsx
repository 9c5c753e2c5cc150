import { useStore } from "zustand";

import { deviceState, type DeviceState } from "../standIns/deviceState";

type FieldName<Value> = {
  [Name in keyof DeviceState]: DeviceState[Name] extends Value ? Name : never;
}[keyof DeviceState];

interface FieldProps<Name> {
  name: Name;
  label: string;
  onChanged?: () => void;
}

function setField({ name, onChanged }: FieldProps<keyof DeviceState>, value: string | boolean) {
  deviceState.setState({ [name]: value });
  onChanged?.();
}

export function DeviceCheckbox(props: FieldProps<FieldName<boolean>>) {
  return (
    <label>
      {props.label}
      <input
        type="checkbox"
        checked={useStore(deviceState)[props.name]}
        onChange={(event) => setField(props, event.target.checked)}
      />
    </label>
  );
}

export function DeviceSelect<Name extends FieldName<string>>(
  props: FieldProps<Name> & { options: DeviceState[Name][] },
) {
  return (
    <label>
      {props.label}
      <select
        value={useStore(deviceState)[props.name]}
        onChange={(event) => setField(props, event.target.value)}
      >
        {props.options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
