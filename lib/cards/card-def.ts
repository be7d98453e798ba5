import { z } from 'zod';

export const CARD_CATEGORIES = ['control', 'movement', 'action', 'mode'] as const;
export const LIGHT_COLORS = [
  'red',
  'orange',
  'yellow',
  'green',
  'blue',
  'purple',
  'pink',
  'white',
] as const;
export const DIRECTIONS = ['forward', 'right', 'backward', 'left'] as const;

const paramFields = {
  key: z.enum([
    'distance',
    'angle',
    'radius',
    'durationSeconds',
    'repeatCount',
    'turnCount',
    'blinkCount',
    'speed',
    'direction',
    'color',
  ]),
  min: z.number(),
  max: z.number(),
};

const numberParamSchema = z.object({
  ...paramFields,
  type: z.enum(['int', 'float']),
  default: z.number(),
  unit: z.enum(['cm', '°', 's', 'times', '%']),
});

const optionSchema = z.enum([...LIGHT_COLORS, ...DIRECTIONS]);

const optionParamSchema = z.object({
  ...paramFields,
  type: z.enum(['color', 'direction']),
  default: optionSchema,
  unit: z.literal(''),
  options: z.array(optionSchema),
});

export const cardDefSchema = z.object({
  id: z.string(),
  category: z.enum(CARD_CATEGORIES),
  label: z.string(),
  aliases: z.array(z.string()),
  description: z.string(),
  markerId: z.number(),
  barcode: z.string(),
  nfcPayload: z.string(),
  params: z.array(z.discriminatedUnion('type', [numberParamSchema, optionParamSchema])),
  opensBlock: z.boolean(),
  closesBlock: z.boolean(),
  pythonTemplate: z.string(),
});

export type CardCategory = (typeof CARD_CATEGORIES)[number];
export type LightColor = (typeof LIGHT_COLORS)[number];
export type ParamOption = z.infer<typeof optionSchema>;
export type NumberParamDef = z.infer<typeof numberParamSchema>;
export type OptionParamDef = z.infer<typeof optionParamSchema>;
export type ParamDef = NumberParamDef | OptionParamDef;
export type CardDef = z.infer<typeof cardDefSchema>;
