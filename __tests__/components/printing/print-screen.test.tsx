import { fireEvent, screen } from 'expo-router/testing-library';
import { pressButton, renderApp } from '@/test/render-app';

const openPrintScreen = (outcome = 'submitted') =>
  renderApp({ url: '/print', controls: { printer: { outcome } } });
const selectOption = (name) => fireEvent.press(screen.getByRole('radio', { name }));

describe('the Print screen', () => {
  it('prints with the chosen options', async () => {
    const { printer } = await openPrintScreen();
    selectOption(/Class set/);
    selectOption('A4');
    selectOption('Single-sided');
    await pressButton('Print');

    const [{ action, document }] = printer.getJobs();
    expect(action).toBe('print');
    expect(document.pageSize).toEqual({ widthPoints: 595, heightPoints: 842 });
    expect(document.html.match(/<section>/g)).toHaveLength(6);
  });

  it('shares the cards as a named PDF', async () => {
    const { printer } = await openPrintScreen();
    await pressButton('Share PDF');
    expect(printer.getJobs()).toMatchObject([
      { action: 'share', document: { fileName: 'Trundle-cards.pdf' } },
    ]);
  });

  it('previews backs only when double-sided', async () => {
    await openPrintScreen();
    expect(screen.getByText('Sheet 1, back')).toBeOnTheScreen();

    selectOption('Single-sided');
    expect(screen.queryByText('Sheet 1, back')).toBeNull();
  });

  it('starts no second job while one is in progress', async () => {
    const { printer } = await openPrintScreen('pending');
    await pressButton('Print');
    await pressButton('Print');
    await pressButton('Share PDF');
    expect(printer.getJobs()).toHaveLength(1);
  });

  it.each([
    ['Print', 'pending', /Getting the cards ready/],
    ['Print', 'submitted', /cut the cards along the marks/],
    ['Print', 'cancelled', /Printing was cancelled/],
    ['Print', 'failed', /could not be printed/],
    ['Share PDF', 'failed', /could not be shared/],
  ])('explains a %s job that is %s', async (buttonName, outcome, message) => {
    await openPrintScreen(outcome);
    await pressButton(buttonName);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('can print again after a failure', async () => {
    const { printer } = await openPrintScreen('failed');
    await pressButton('Print');
    printer.controls.setState({ outcome: 'submitted' });
    await pressButton('Print');
    expect(screen.getByText(/cut the cards along the marks/)).toBeOnTheScreen();
  });
});
