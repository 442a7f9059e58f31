import { screen } from '@testing-library/react-native';

import { createWitness } from '../../factories/incidents';
import { enterText, pressControl } from '../../support/renderApp';
import { queryButton, renderDetail } from './support';

const NOTES_ROUTE = 'POST /incidents/{id}/notes';

async function saveNote(text: string): Promise<void> {
  await pressControl('Add a note');
  await enterText('Note', text);
  await pressControl('Save note');
}

describe('status', () => {
  test('only the allowed actions are offered', async () => {
    await renderDetail({
      allowedActions: ['add_note'],
      witnesses: [createWitness()],
    });

    expect(
      queryButton(
        /^(Assign|Escalate|Close|Start inv.*|Confirm.*|Add a witness|Take a photo)$/,
      ),
    ).toBeNull();
    expect(screen.getByText('Unconfirmed')).toBeOnTheScreen();
  });

  test('a supervisor assigns from the list', async () => {
    const { api } = await renderDetail({ allowedActions: ['assign'] });
    api.records.incidentAssignees = [
      {
        id: 'user-2',
        isOnShift: true,
        name: 'Amaka Obi',
        role: 'officer',
        siteName: null,
      },
    ];

    await pressControl('Assign');
    await pressControl('Amaka Obi', 'radio');

    expect(queryButton('Reassign from Amaka Obi')).toBeOnTheScreen();
  });

  test('the assignee starts the investigation', async () => {
    await renderDetail({ allowedActions: ['investigate'], status: 'assigned' });

    await pressControl('Start investigation');

    expect(screen.getByText('Investigating')).toBeOnTheScreen();
  });

  test('Escalate asks first', async () => {
    const { api } = await renderDetail();

    await pressControl('Escalate');
    expect(api.getRequests('POST /incidents/{id}/escalate')).toEqual([]);
    await pressControl('Escalate incident');

    expect(screen.getByText('Escalated')).toBeOnTheScreen();
  });

  test('a refusal to close shows above the note field', async () => {
    const { api } = await renderDetail({ allowedActions: ['close'] });
    api.refuseNext('POST /incidents/{id}/close', 409, {
      code: 'note_required',
      message: 'Add a response note first.',
    });

    await pressControl('Close');
    await pressControl('Close incident');

    expect(screen.getByText('Add a response note first.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toBeOnTheScreen();
  });

  test('saving the note that a close lacked also closes the incident', async () => {
    const { api } = await renderDetail({ allowedActions: ['close'] });
    api.refuseNext('POST /incidents/{id}/close', 409, {
      code: 'note_required',
    });
    await pressControl('Close');
    await pressControl('Close incident');
    await enterText('Note', 'A duplicate report.');

    await pressControl('Save and close');

    expect(api.records.incidents).toMatchObject([
      { notes: [{ text: 'A duplicate report.' }], status: 'closed' },
    ]);
  });

  test('a note added after an abandoned close leaves the incident open', async () => {
    const { api } = await renderDetail({
      allowedActions: ['add_note', 'close'],
    });
    api.refuseNext('POST /incidents/{id}/close', 409, {
      code: 'note_required',
    });
    await pressControl('Close');
    await pressControl('Close incident');
    await pressControl('Dismiss');

    await saveNote('Still checking.');

    expect(api.records.incidents).toMatchObject([{ status: 'open' }]);
  });

  test('a conflict shows its reason and the current status', async () => {
    const { api } = await renderDetail({ allowedActions: ['investigate'] });
    api.refuseNext('POST /incidents/{id}/investigate', 409, {
      message: 'It is closed.',
    });
    Object.assign(api.records.incidents[0] ?? {}, { status: 'closed' });

    await pressControl('Start investigation');

    expect(screen.getByText('It is closed.')).toBeOnTheScreen();
    expect(screen.getByText('Closed')).toBeOnTheScreen();
  });

  test('an incident that is no longer visible leaves the screen', async () => {
    const app = await renderDetail({
      description: 'Private',
      id: 'incident-1',
    });
    app.api.records.incidents = [];

    await app.emitEvent({ incidentId: 'incident-1', type: 'incident:update' });

    expect(screen.queryByText('Private')).toBeNull();
    expect(screen.getByText(/may have been reassigned/)).toBeOnTheScreen();
  });
});

describe('additions', () => {
  test('a saved note is listed', async () => {
    await renderDetail();

    await saveNote('Checked the cameras.');

    expect(screen.getByText('Checked the cameras.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Note')).toBeNull();
  });

  test('a note that cannot be sent keeps its text and says why', async () => {
    const app = await renderDetail();
    await app.setOffline(true);

    await saveNote('Checked the cameras.');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue(
      'Checked the cameras.',
    );
    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  });

  test('retrying a note repeats its id', async () => {
    const { api } = await renderDetail();
    api.loseNextResponse(NOTES_ROUTE);
    await saveNote('Checked the cameras.');

    await pressControl('Save note');

    const [first, second] = api.getBodies(NOTES_ROUTE);
    expect(second).toEqual(first);
  });

  test('leaving with an unsaved note asks first', async () => {
    await renderDetail();
    await pressControl('Add a note');
    await enterText('Note', 'Half written');
    await pressControl('Dismiss');

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a witness is added', async () => {
    await renderDetail();

    await pressControl('Add a witness');
    await enterText('Name', 'Emeka Uche');
    await pressControl('Save witness');

    expect(screen.getByText('Emeka Uche')).toBeOnTheScreen();
  });

  test('a witness is confirmed', async () => {
    await renderDetail({
      allowedActions: ['confirm_witness'],
      witnesses: [createWitness({ name: 'Sade Martins' })],
    });

    await pressControl('Confirm Sade Martins');
    await pressControl('Confirm witness');

    expect(screen.getByText('Confirmed')).toBeOnTheScreen();
  });

  test('a photo is uploaded to the incident', async () => {
    const { api } = await renderDetail({ id: 'incident-1' });

    await pressControl('Take a photo');

    expect(api.getBodies('POST /media')).toMatchObject([
      { kind: 'photo', parentId: 'incident-1', parentType: 'incident' },
    ]);
  });
});
