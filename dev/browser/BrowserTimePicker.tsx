import type { ReactElement } from 'react';
import { InlinePickerFrame } from '../../src/components/forms/InlinePickerFrame';
import type { TimePickerProps } from '../../src/types/services';

export function BrowserTimePicker(props: TimePickerProps): ReactElement {
  return (
    <InlinePickerFrame {...props}>
      <input
        type="time"
        aria-label="Time"
        defaultValue={props.value}
        onChange={({ target }) => target.value !== '' && props.onChange(target.value)}
      />
    </InlinePickerFrame>
  );
}
