import { expect, test } from '../support/fixtures';
import {
  addEveryMediaKind,
  fillReport,
  openIncidentList,
} from '../support/incidentActions';
import type { Phone } from '../support/Phone';

function getPlaybackTime({ page }: Phone, testId: string): Promise<number> {
  return page
    .getByTestId(testId)
    .evaluate((player: HTMLMediaElement) => player.currentTime);
}

test('a report filed offline arrives with a photo, a video and a recording that play', async ({
  openPhone,
}) => {
  const staff = await openPhone('staff');
  await openIncidentList(staff);
  await expect(staff.getText('No reports yet')).toBeVisible();
  await staff.setAirplaneMode(true);
  await staff.getButton('Report an incident').click();
  await fillReport(staff);
  await addEveryMediaKind(staff);
  await staff.getButton('Send report').click();
  await expect(staff.getText(/^Saved on this phone/)).toBeVisible();

  await staff.killApp();
  await staff.startApp();
  await openIncidentList(staff);
  await staff.getButton(/^Theft.*Not sent yet/).click();
  await staff.setAirplaneMode(false);

  const supervisor = await openPhone('supervisor');
  await openIncidentList(supervisor, 'All');
  await supervisor.getButton(/^Theft/).click();
  for (const label of ['Photo', 'Video', 'Recording']) {
    await expect(supervisor.getButton(`${label} 1, Uploaded`)).toBeVisible({
      timeout: 30_000,
    });
  }
  await supervisor.getButton('Photo 1, Uploaded').click();
  const photo = supervisor.page.getByRole('img', { name: 'Full-size photo' });
  await expect
    .poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
  await supervisor.getButton('Next').click();
  await expect
    .poll(() => getPlaybackTime(supervisor, 'video-player'))
    .toBeGreaterThan(0);
  await supervisor.getButton('Next').click();
  await supervisor.getButton('Play').click();
  await expect
    .poll(() => getPlaybackTime(supervisor, 'audio-player'))
    .toBeGreaterThan(0);
});
