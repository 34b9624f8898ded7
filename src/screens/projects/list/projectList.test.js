import { app } from '../../../../testing/phoneDriver';
import { aProject, recordsOf } from '../../../../testing/records';
import { SHOWROOM } from '../../../../testing/showroom';

test('Active is grouped by the local day, and is right after midnight', async () => {
  const due = (day) => aProject(`Sign ${day}`, { installDate: `2027-01-${day}` });
  const shown = () => app.texts(/^(Sign|Overdue|Next 7 days|Later|No date|Today|Yesterday)/).join();
  await app.launch(recordsOf({ projects: [aProject('Sign'), due('14'), due('13'), due('06')] }));
  await app.wait(11.9 * 3_600_000);
  expect(shown()).toBe('Next 7 days,Sign 06,Today,Sign 13,Later,Sign 14,No date,Sign');
  await app.wait(0.2 * 3_600_000);
  expect(shown()).toBe('Overdue,Sign 06,Yesterday,Next 7 days,Sign 13,Sign 14,No date,Sign');
});

test('search covers notes and shows the match, and the tabs count matches', async () => {
  const tabs = () => app.texts(/^(Active|Installed|Archived) \d/);
  await app.launch(SHOWROOM);
  await app.type('Search projects', 'blockout');
  await app.see('… roll 22. Block-out on the …');
  await app.type('Search projects', '5th ave.');
  await app.see('No active jobs match.');
  expect(tabs()).toEqual(['Active 0', 'Installed 1', 'Archived 0']);
  await app.tap('Clear search');
  expect(tabs()).toEqual(['Active 5', 'Installed 1', 'Archived 0']);
});

test('a row follows a change to its segments', async () => {
  await app.launch(SHOWROOM);
  await app.tapEach('Motel blade (repeat)', 'Star');
  await app.type('Length', '10.5');
  await app.tapEach('Save', 'Back');
  expect(app.texts('Over footage')).toHaveLength(2);
});
