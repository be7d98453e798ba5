import { screen } from 'expo-router/testing-library';
import { getBlockButton, listBlockLabels, renderBuilder } from '@/test/builder/builder-driver';
import { pressButton } from '@/test/render-app';

describe('validation in the Builder', () => {
  it('shows an empty program with placeholders, no banner and Run disabled', async () => {
    await renderBuilder([]);

    expect(screen.getByText('End goes here')).toBeOnTheScreen();
    expect(screen.queryByText('Fix it')).toBeNull();
    expect(screen.getByRole('button', { name: 'Run' })).toBeDisabled();
  });

  it('adds Start from its placeholder', async () => {
    await renderBuilder([]);

    await pressButton('Start goes here');

    expect(listBlockLabels()).toEqual(['Start']);
  });

  it('marks the block at fault', async () => {
    await renderBuilder(['start', 'beep', 'dash', 'end']);

    expect(getBlockButton(3)).toHaveAccessibleName('Block 3: Dash, has a problem');
  });

  it('enables Run after a one-tap repair', async () => {
    await renderBuilder(['start', 'beep', 'dash', 'end']);

    await pressButton('Fix it');

    expect(screen.getByRole('button', { name: 'Run' })).toBeEnabled();
  });

  it('lists further problems on request', async () => {
    await renderBuilder(['beep', 'dash', 'horn']);

    await pressButton('2 more problems');

    expect(screen.getByText('Add an End card after block 3')).toBeOnTheScreen();
  });

  it('enables Run for edited code over invalid blocks', async () => {
    await renderBuilder(['beep'], { source: 'code', editedCode: 'import car' });

    expect(screen.getByRole('button', { name: 'Run' })).toBeEnabled();
  });
});
