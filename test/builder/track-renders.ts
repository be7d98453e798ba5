import { screen } from 'expo-router/testing-library';

function listHostElements() {
  return screen.UNSAFE_root.findAll((element) => typeof element.type === 'string');
}

/**
 * Returns a function that lists the host elements rendered since this call.
 * React gives an element a new props object at each render.
 */
export function trackRenders() {
  const earlierProps = new Set(listHostElements().map((element) => element.props));
  return () => listHostElements().filter((element) => !earlierProps.has(element.props));
}

export function listRowLabels(elements): string[] {
  return elements
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label'])
    .filter((label) => /^Block \d+:/.test(label));
}
