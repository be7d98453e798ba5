import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { CARDS } from '@/lib/cards/deck';
import { THEME_COLORS } from '@/lib/theme/theme-colors';
import { FOREIGN_CARD, GAP, type CameraControlsStore } from './camera-controls';

/** Long enough for two frames to agree, and too short for a second scan in Continuous. */
const HOLD_DURATION_MS = 1400;
const HEADER_HEIGHT = 68;
const COLORS = THEME_COLORS.light;

const SQUARE = ['start', 'dash', 'repeat', 'forward', 'turn_right', 'end', 'beep', 'end'];
const EXAMPLE_LAYOUTS: Record<string, string[][]> = {
  'one row': [SQUARE],
  'two rows': [SQUARE.slice(0, 4), SQUARE.slice(4)],
  'a column': [['start'], ['forward'], ['horn'], ['end']],
  'a gap': [['start', 'forward', GAP, 'beep', 'end']],
  'a foreign card': [['start', 'forward', FOREIGN_CARD, 'end']],
  nothing: [],
};

interface TrayButtonProps {
  label: string;
  accessibilityLabel: string;
  backgroundColor?: string;
  color?: string;
  onPress: () => void;
}

function TrayButton({
  label,
  accessibilityLabel,
  backgroundColor = COLORS.card,
  color = COLORS.foreground,
  onPress,
}: TrayButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      style={[styles.button, { backgroundColor }]}
      onPress={onPress}
    >
      <Text style={[styles.label, { color }]}>{label}</Text>
    </Pressable>
  );
}

/** Holds one card up to the dev camera for a moment, or lays out an example for Whole row. */
export function CardTray({ controls }: { controls: CameraControlsStore }): ReactNode {
  const insets = useSafeAreaInsets();
  const isVisible = useStore(controls, (state) => state.isTrayVisible);
  const [heldRows, setHeldRows] = useState<string[][] | null>(null);

  // The next scanner would otherwise read the same cards at once.
  useEffect(() => {
    if (isVisible) return () => controls.setState({ cardRows: [] });
  }, [controls, isVisible]);

  // An effect, so that the time to render the frame does not count as time in view.
  useEffect(() => {
    if (!heldRows) return;
    const timer = setTimeout(() => {
      if (controls.getState().cardRows === heldRows) controls.setState({ cardRows: [] });
    }, HOLD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [controls, heldRows]);

  function holdUpCard(entry: string): void {
    const cardRows = [[entry]];
    controls.setState({ cardRows });
    setHeldRows(cardRows);
  }

  if (!isVisible) return null;

  return (
    <View style={[styles.tray, { top: insets.top + HEADER_HEIGHT }]}>
      <ScrollView horizontal contentContainerStyle={styles.row}>
        {CARDS.map(({ id, label, category }) => (
          <TrayButton
            key={id}
            label={label}
            accessibilityLabel={`Hold up ${label}`}
            backgroundColor={COLORS[category]}
            color={COLORS[`${category}-foreground`]}
            onPress={() => holdUpCard(id)}
          />
        ))}
      </ScrollView>
      <ScrollView horizontal contentContainerStyle={styles.row}>
        <TrayButton
          label="Foreign card"
          accessibilityLabel="Hold up a foreign card"
          onPress={() => holdUpCard(FOREIGN_CARD)}
        />
        {Object.entries(EXAMPLE_LAYOUTS).map(([name, cardRows]) => (
          <TrayButton
            key={name}
            label={`Lay out ${name}`}
            accessibilityLabel={`Lay out ${name}`}
            onPress={() => controls.setState({ cardRows })}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { position: 'absolute', zIndex: 1, left: 0, right: 0, gap: 6 },
  row: { gap: 6, paddingHorizontal: 12 },
  button: { minHeight: 40, justifyContent: 'center', borderRadius: 10, paddingHorizontal: 12 },
  label: { fontSize: 14, fontWeight: '700' },
});
