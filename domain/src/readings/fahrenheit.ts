/** Converts to °C, rounded to one decimal. */
export function convertFahrenheitToCelsius(valueF: number): number {
  return Math.round(((valueF - 32) * 50) / 9) / 10;
}
