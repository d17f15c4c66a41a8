// Web addresses are queries, such as /?design=1f3a&view=results, so any static host can serve every one of them.

const DESIGN_VIEWS = ['Setup', 'Results', 'Export'];
const OTHER_VIEWS = ['New', 'Sync'];

/** Rebuilds the whole stack, so Back works after a reload or from a bookmark. */
export function getStateFromPath(path) {
  const query = new URLSearchParams(path.split('?')[1]);
  const design = query.get('design');
  const view = (design ? DESIGN_VIEWS : OTHER_VIEWS).find((name) => name.toLowerCase() === query.get('view'));
  const above = [design && 'Canvas', view]
    .filter(Boolean)
    .map((name) => (design ? { name, params: { design } } : { name }));
  return { routes: [{ name: 'Projects' }, ...above] };
}

export function getPathFromState({ routes }) {
  const { name, params } = routes.at(-1);
  const query = new URLSearchParams(params);
  if ([...DESIGN_VIEWS, ...OTHER_VIEWS].includes(name)) query.set('view', name.toLowerCase());
  return String(query) ? `/?${query}` : '/';
}
