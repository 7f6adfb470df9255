import { CheckMark } from './CheckMark';
import { ToggleRow, type ToggleProps } from './ToggleRow';

export function Checkbox(props: ToggleProps) {
  return <ToggleRow {...props} role="checkbox" leading={<CheckMark checked={props.checked} />} />;
}
