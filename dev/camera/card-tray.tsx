import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { CARDS, getCard } from '@/lib/cards/deck';
import { THEME_COLORS } from '@/lib/theme/theme-colors';
import { FOREIGN_CARD, GAP, type CameraControlsStore } from './camera-controls';

/** Long enough for two frames to agree, and too short for a second scan in Continuous. */
const HOLD_DURATION_MS = 1400;
const HEADER_HEIGHT = 64;
const COLORS = THEME_COLORS.light;

/** The cards of a first program come first, so that they are visible without scrolling. */
const FIRST_CARD_IDS = ['start', 'forward', 'turn_right', 'end', 'repeat', 'beep'];
const TRAY_CARDS = [...new Set([...FIRST_CARD_IDS.map(getCard), ...CARDS])];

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

function CardButtons({ controls }: { controls: CameraControlsStore }): ReactElement {
  const [heldRows, setHeldRows] = useState<string[][] | null>(null);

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

  return (
    <>
      {TRAY_CARDS.map(({ id, label, category }) => (
        <TrayButton
          key={id}
          label={label}
          accessibilityLabel={`Hold up ${label}`}
          backgroundColor={COLORS[category]}
          color={COLORS[`${category}-foreground`]}
          onPress={() => holdUpCard(id)}
        />
      ))}
      <TrayButton
        label="Foreign card"
        accessibilityLabel="Hold up a foreign card"
        onPress={() => holdUpCard(FOREIGN_CARD)}
      />
    </>
  );
}

function LayoutButtons({ controls }: { controls: CameraControlsStore }): ReactElement[] {
  return Object.entries(EXAMPLE_LAYOUTS).map(([name, cardRows]) => (
    <TrayButton
      key={name}
      label={name}
      accessibilityLabel={`Lay out ${name}`}
      onPress={() => controls.setState({ cardRows })}
    />
  ));
}

interface CardTrayProps {
  controls: CameraControlsStore;
  isRowMode?: boolean;
}

/** Holds one card up to the dev camera for a moment, or lays out an example for Whole row. */
export function CardTray({ controls, isRowMode = false }: CardTrayProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isVisible = useStore(controls, (state) => state.isTrayVisible);

  // The next scanner would otherwise read the same cards at once.
  useEffect(() => {
    if (isVisible) return () => controls.setState({ cardRows: [] });
  }, [controls, isVisible]);

  if (!isVisible) return null;

  return (
    <View style={[styles.tray, { top: insets.top + HEADER_HEIGHT }]}>
      <Text style={[styles.label, styles.title]}>
        {isRowMode
          ? 'Dev camera: tap what to lay on the table'
          : 'Dev camera: tap a card to scan it'}
      </Text>
      <ScrollView style={styles.list} contentContainerStyle={styles.buttons}>
        {isRowMode ? <LayoutButtons controls={controls} /> : <CardButtons controls={controls} />}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  tray: {
    position: 'absolute',
    zIndex: 1,
    left: 12,
    right: 12,
    overflow: 'hidden',
    borderRadius: 20,
    backgroundColor: COLORS.code,
  },
  title: { paddingHorizontal: 12, paddingVertical: 8, color: COLORS.primary },
  // Two and a half rows of buttons: the partial row shows that the list scrolls.
  list: { maxHeight: 106 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, padding: 10, paddingTop: 0 },
  button: { minHeight: 36, justifyContent: 'center', borderRadius: 10, paddingHorizontal: 12 },
  label: { fontFamily: 'Nunito_800ExtraBold', fontSize: 14 },
});
