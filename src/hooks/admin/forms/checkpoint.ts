import { z } from 'zod';

import type { FormDefinition } from '../useResourceForm';
import { requireText } from './fields';
import { getPositionValues, positionShape } from './position';

const schema = z.object({
  label: requireText("Enter the checkpoint's name."),
  siteId: requireText('Choose a site.'),
  ...positionShape,
});

export const CHECKPOINT_FORM: FormDefinition<
  'checkpoints',
  z.input<typeof schema>
> = {
  getRecordName: (checkpoint) => checkpoint.label,
  getValues: (checkpoint) => ({
    label: checkpoint.label,
    siteId: checkpoint.siteId,
    ...getPositionValues(checkpoint),
  }),
  resource: 'checkpoints',
  schema,
};
