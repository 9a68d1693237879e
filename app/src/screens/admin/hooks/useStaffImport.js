// The steps of a staff import: a chosen file is previewed, and the same bytes are then applied.
import { LIMITS } from '@wellbeing/rules/limits';
import { useState } from 'react';
import { useServerAction } from '../../../hooks/useServerAction';
import { STAFF_PATHS } from '../staffPaths';

const TOO_LARGE = `A staff file can be up to ${LIMITS.staffFileBytes / 2 ** 20} MB. Remove unused columns, or split it.`;

export default function useStaffImport() {
  const [state, setState] = useState({});
  const { run, busy } = useServerAction(
    (body, isPreview) => ({
      method: 'POST',
      path: `/users/import?preview=${isPreview}`,
      contentType: 'text/csv',
      body,
    }),
    { refresh: STAFF_PATHS },
  );

  async function preview(file) {
    const fileName = file.name;
    if (file.size > LIMITS.staffFileBytes) return setState({ fileName, failure: TOO_LARGE });
    setState({ fileName });
    // Read once, so that saving the file again can't change what the preview promised.
    const bytes = await file.arrayBuffer().catch(() => null);
    if (!bytes) return setState({ fileName, failure: "The file couldn't be opened. Choose it again." });
    const { reply, error } = await run(bytes, true);
    setState({ fileName, bytes, outcome: reply, failure: error?.message });
  }

  async function apply() {
    const { ok, reply, error } = await run(state.bytes, false);
    setState(
      ok
        ? { fileName: state.fileName, outcome: reply, isApplied: true }
        : { ...state, failure: error.message },
    );
  }

  return { ...state, busy, preview, apply };
}
