import { z } from 'zod';

export const settingsSchema = z.object({
  soundOn: z.boolean(),
  hapticsOn: z.boolean(),
  lastProgramId: z.string().nullable(),
});

export const rememberedRobotSchema = z.object({
  deviceId: z.string(),
  name: z.string(),
  lastConnectedAt: z.iso.datetime(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type RememberedRobot = z.infer<typeof rememberedRobotSchema>;

export const DEFAULT_SETTINGS: Settings = { soundOn: true, hapticsOn: true, lastProgramId: null };
