import type { Scene } from '../scene';

/** Presses the chips in order, then fills the fields by label. */
function buildScene(chips: string[], texts: Record<string, string>): Scene {
  return {
    async runSteps({ pressControl, fillField }) {
      for (const label of ['Calc', ...chips]) {
        await pressControl(label);
      }
      for (const [label, text] of Object.entries(texts)) {
        await fillField(label, text);
      }
    },
  };
}

function buildWindScene(airspeed: string, from: string, speed: string): Scene {
  return buildScene(['Wind'], {
    Course: '090',
    'True airspeed': airspeed,
    'Wind from': from,
    'Wind speed': speed,
  });
}

export const SCENES: Record<string, Scene> = {
  'calculator-blank': buildScene([], {}),
  'calculator-time': buildScene([], { Distance: '164', 'Ground speed': '108' }),
  'calculator-fuel': buildScene(['Fuel'], {
    'Burn rate': '8,5',
    'Flight time': '2:30',
    'Fuel on board': '40',
  }),
  'calculator-fuel-short': buildScene(['Fuel'], {
    'Burn rate': '8.5',
    'Flight time': '2:30',
    'Fuel on board': '18',
  }),
  'calculator-wind': buildWindScene('110', '045', '27'),
  'calculator-wind-tailwind': buildWindScene('110', '270', '30'),
  'calculator-wind-strong': buildWindScene('60', '190', '50'),
  'calculator-wind-impossible': buildWindScene('40', '090', '50'),
  'calculator-wind-invalid': buildWindScene('110', '400', 'abc'),
  'calculator-density': buildScene(['Density alt'], {
    Elevation: '5,883',
    Altimeter: '30.10',
    'Air temperature': '21',
  }),
  'calculator-density-ambiguous': buildScene(['Density alt'], {
    Elevation: '5.500',
  }),
  'calculator-crosswind': buildScene(['Crosswind'], {
    Runway: '18',
    'Wind from': '220',
    'Wind speed': '18',
    Gust: '30',
  }),
  'calculator-airspeed': buildScene(['Airspeed'], {
    'Calibrated airspeed': '110',
    'Pressure altitude': '8000',
    'Air temperature': '-5',
  }),
  'calculator-conversion': buildScene(['Convert', 'Avgas'], { Amount: '53' }),
};
