import { buildProgram, SQUARE_DANCE } from '../../test/block-builders';
import { getButton, openApp, saveScreenshot, test } from '../support/app';
import { passAdultGate } from '../support/pass-adult-gate';

const PROGRAM = buildProgram(SQUARE_DANCE);
const EDITED_CODE = `import car

def draw_square(size):
    """Drives around a square."""
    for _ in range(4):
        car.drive_forward(size)
        car.turn_right(90)

car.start_program()
for size in [10, 20, 30]:
    print("Square of", size, "cm")  # This appears on the Run screen.
    draw_square(size)
car.end_program()
`;

test('the generated code', async ({ page }) => {
  await openApp(page, `/program/${PROGRAM.id}/code`, { programs: [PROGRAM] });
  await saveScreenshot(page, 'code-view');
});

test('the edited code', async ({ page }) => {
  const program = { ...PROGRAM, source: 'code', editedCode: EDITED_CODE };
  await openApp(page, `/program/${PROGRAM.id}/code`, { programs: [program] });
  await saveScreenshot(page, 'code-view-edited');
});

test('one line of 20 KB', async ({ page }) => {
  const editedCode = `route = [${'20, 90, '.repeat(2500)}]\npass`;
  const program = { ...PROGRAM, source: 'code', editedCode };
  await openApp(page, `/program/${PROGRAM.id}/code`, { programs: [program] });
  await saveScreenshot(page, 'code-view-long-line');
});

test('the editor', async ({ page }) => {
  await openApp(page, `/program/${PROGRAM.id}/code`, { programs: [PROGRAM] });
  await getButton(page, 'Edit code').click();
  await passAdultGate(page);
  await saveScreenshot(page, 'code-editor');

  await getButton(page, 'Car functions').click();
  await saveScreenshot(page, 'code-editor-reference');
  await getButton(page, 'Close').click();

  const input = page.getByRole('textbox', { name: 'Python code' });
  await input.fill(EDITED_CODE);
  await input.pressSequentially('print(“Done”)');
  await saveScreenshot(page, 'code-editor-repair');

  await getButton(page, 'Revert to blocks').click();
  await saveScreenshot(page, 'code-editor-revert');
  await getButton(page, 'Keep my code').click();

  await getButton(page, 'Back').click();
  await saveScreenshot(page, 'code-editor-leave');
  await getButton(page, 'Keep editing').click();

  await input.fill('car.drive_forward(20)\n'.repeat(940));
  await saveScreenshot(page, 'code-editor-too-long');

  await input.fill('#'.repeat(200_000));
  await saveScreenshot(page, 'code-editor-paste-refused');
});
