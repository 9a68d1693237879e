// How a count is written.
export const formatNumber = (number) => number.toLocaleString('en');

export const plural = (count, one, many = `${one}s`) => `${formatNumber(count)} ${count === 1 ? one : many}`;
