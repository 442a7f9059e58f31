import { z } from 'zod';

import type { FormDefinition } from '../useResourceForm';
import { requireText } from './fields';
import { getPositionValues, positionShape } from './position';

const schema = z.object({
  name: requireText("Enter the site's name."),
  state: requireText('Enter the state that the site is in.'),
  timeZone: requireText('Choose a time zone.'),
  ...positionShape,
});

export const SITE_FORM: FormDefinition<'sites', z.input<typeof schema>> = {
  getRecordName: (site) => site.name,
  getValues: (site) => ({
    name: site.name,
    state: site.state,
    timeZone: site.timeZone,
    ...getPositionValues(site),
  }),
  resource: 'sites',
  schema,
};
