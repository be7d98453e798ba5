import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { THEME_COLORS } from '@/lib/theme/theme-colors';

// Tailwind generates no classes for dev/, so the panel uses styles.
const colors = THEME_COLORS.dark;
const styles = StyleSheet.create({
  section: { gap: 8 },
  title: { color: colors.primary, fontFamily: 'Nunito_800ExtraBold', fontSize: 17 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  label: { color: colors['muted-foreground'], fontFamily: 'Nunito_700Bold', fontSize: 14 },
  button: { minHeight: 36, justifyContent: 'center', paddingHorizontal: 12, borderRadius: 18 },
  buttonText: { fontFamily: 'Nunito_700Bold', fontSize: 14 },
});

export function PanelSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      {children}
    </View>
  );
}

export function PanelRow({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.row}>
      <Text style={styles.label}>{label}</Text>
      {children}
    </View>
  );
}

interface PanelButtonProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
}

export function PanelButton({
  label,
  onPress,
  isSelected = false,
}: PanelButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={[styles.button, { backgroundColor: isSelected ? colors.primary : colors.muted }]}
    >
      <Text style={[styles.buttonText, { color: isSelected ? colors.ink : colors.foreground }]}>
        {label}
      </Text>
    </Pressable>
  );
}

interface PanelChoiceProps<Controls, Field extends keyof Controls> {
  label: string;
  controls: StoreApi<Controls>;
  field: Field;
  values: readonly Controls[Field][];
}

/** One button for each of the `values` that `field` of a stand-in's `controls` can take. */
export function PanelChoice<Controls, Field extends keyof Controls>({
  label,
  controls,
  field,
  values,
}: PanelChoiceProps<Controls, Field>): ReactElement {
  const currentValue = useStore(controls, (state) => state[field]);
  return (
    <PanelRow label={label}>
      {values.map((value) => (
        <PanelButton
          key={String(value)}
          label={String(value)}
          isSelected={value === currentValue}
          onPress={() => controls.setState((state) => ({ ...state, [field]: value }))}
        />
      ))}
    </PanelRow>
  );
}
