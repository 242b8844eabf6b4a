import {colors} from './tokens';

test('no colour shares its name with a border width of the phone’s Tailwind preset', () => {
  process.env.NATIVEWIND_OS = 'android';
  const resolveConfig = jest.requireActual('tailwindcss/resolveConfig');
  const {theme} = resolveConfig(jest.requireActual('../../tailwind.config').default);

  expect(theme.borderWidth).toHaveProperty('hairline');
  expect(Object.keys(colors).filter(name => name in theme.borderWidth)).toEqual([]);
});
