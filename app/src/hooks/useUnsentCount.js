// How many saved changes the server doesn't have yet, those that couldn't sync included.
import { useQueue } from '../services/queue/items';

export const useUnsentCount = () =>
  useQueue(({ items }) => items.filter((item) => item.state !== 'applied').length);
