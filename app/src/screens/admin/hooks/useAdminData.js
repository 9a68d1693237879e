// Reads for the console, which are about other people and so are never kept on the device.
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { usePagedData } from '../../../hooks/usePagedData';
import { useServerData } from '../../../hooks/useServerData';
import { useSettledText } from '../../../hooks/useSettledText';

const OPTIONS = { persist: false, staleTime: 0 };

export const useAdminData = (path) => useServerData(path, OPTIONS);

export const useAdminList = (path) => usePagedData(path, OPTIONS);

// A list narrowed by what is typed. The old rows stay until the new ones come.
export function useSearchedList(path, filters) {
  const [search, setSearch] = useState('');
  const settled = useSettledText(search);
  const query = new URLSearchParams({ ...filters, search: settled });
  const list = usePagedData(`${path}?${query}`, { ...OPTIONS, placeholderData: keepPreviousData });
  return { list, search, setSearch };
}
