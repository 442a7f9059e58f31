import { z } from 'zod';

import type { FormDefinition } from '../useResourceForm';
import { requireText } from './fields';

const WINDOW_MESSAGE = 'Enter 5 to 720 minutes.';

const schema = z.object({
  assigneeId: requireText('Choose who walks this patrol.'),
  checkpointIds: z
    .array(z.string())
    .min(1, 'Choose at least one checkpoint.')
    .max(100, 'A patrol can have up to 100 checkpoints.'),
  name: requireText("Enter the patrol's name."),
  siteId: requireText('Choose a site.'),
  startTime: requireText('Choose a start time.'),
  weekdays: z.array(z.number()).min(1, 'Choose at least one day.'),
  windowMin: z
    .string()
    .trim()
    .regex(/^\d+$/, WINDOW_MESSAGE)
    .transform(Number)
    .refine((minutes) => minutes >= 5 && minutes <= 720, WINDOW_MESSAGE),
});

export const SCHEDULE_FORM: FormDefinition<
  'schedules',
  z.input<typeof schema>
> = {
  getRecordName: (schedule) => schedule.name,
  getValues: (schedule) => ({
    assigneeId: schedule.assigneeId,
    checkpointIds: schedule.checkpointIds,
    name: schedule.name,
    siteId: schedule.siteId,
    startTime: schedule.startTime,
    weekdays: schedule.weekdays,
    windowMin: String(schedule.windowMin),
  }),
  resource: 'schedules',
  schema,
};
