/** Returns the rounded median of each field of `samples`. */
export function getMedians(samples) {
  return Object.fromEntries(
    Object.keys(samples[0]).map((name) => {
      const values = samples.map((sample) => sample[name]);
      values.sort((first, second) => first - second);
      return [name, Math.round(values[Math.floor(values.length / 2)])];
    })
  );
}
