import { create } from 'zustand';

export type CalculatorName =
  | 'time'
  | 'fuel'
  | 'wind'
  | 'density'
  | 'crosswind'
  | 'airspeed'
  | 'conversion';

/** The text of each field as typed, by field name. */
export type FieldTexts = Record<string, string>;

/** The units of the fields that offer a choice. */
const UNIT_CHOICES = {
  temperature: ['celsius', 'fahrenheit'],
  pressure: ['inHg', 'hPa'],
  fuel: ['gal', 'litre'],
} as const;

export type CalculatorUnits = {
  [Choice in keyof typeof UNIT_CHOICES]: (typeof UNIT_CHOICES)[Choice][number];
};

export type Quantity =
  | 'distance'
  | 'speed'
  | 'altitude'
  | 'temperature'
  | 'pressure'
  | 'volume'
  | 'weight'
  | 'avgas'
  | 'jetA';

/** The choices that change the fields of a form. */
export interface CalculatorSelection {
  units: CalculatorUnits;
  conversion: { quantity: Quantity; unitIndex: number };
}

/** Only the selected form is mounted, so what was entered in the others is held here. */
interface CalculatorState extends CalculatorSelection {
  selectedName: CalculatorName;
  textsByName: Partial<Record<CalculatorName, FieldTexts>>;
}

export const useCalculatorStore = create<CalculatorState>(() => ({
  selectedName: 'time',
  textsByName: {},
  units: { temperature: 'celsius', pressure: 'inHg', fuel: 'gal' },
  conversion: { quantity: 'distance', unitIndex: 0 },
}));

/** Selects the other unit of `choice`. Typed text is kept and read in the new unit. */
export function toggleUnit(choice: keyof CalculatorUnits): void {
  useCalculatorStore.setState(({ units }) => {
    const [first, second] = UNIT_CHOICES[choice];
    const unit = units[choice] === first ? second : first;
    return { units: { ...units, [choice]: unit } };
  });
}

export function saveFieldTexts(name: CalculatorName, texts: FieldTexts): void {
  useCalculatorStore.setState(({ textsByName }) => ({
    textsByName: { ...textsByName, [name]: texts },
  }));
}
