// What the local store holds, summarised. Versions never change, so a summary is good for as long as its file exists.
import { jsonBytes } from '../../../core/design/fileFormat.js';
import { analyse } from '../../../core/electrical/analyse.js';
import { designsAmong, supersededBy } from '../../../core/versions/heads.js';
import { isVersionKey, parseKey, readVersion } from '../../../core/versions/storedVersion.js';

const INDEX_KEY = 'index.json';
// Raise this whenever a summary's fields or the calculation change, so that no stale verdict is listed.
const INDEX_FORMAT = 1;

/** Throws UnreadableDesign if the bytes are not a whole version. */
export function summarise(key, bytes) {
  const { envelope, design } = readVersion(key, bytes);
  if (!design) return { key, ...envelope, deleted: true };
  const { verdict, loadingVerdict, worst, poles } = analyse(design);
  const { name, company, circuitNumber, systemVoltage } = design.project;
  const { imageKey, imageLength } = design.plan ?? {};
  const results = { verdict, loadingVerdict, worstPercent: worst?.cumulativePercent, poleCount: poles.length };
  return { key, ...envelope, name, company, circuitNumber, systemVoltage, imageKey, imageLength, ...results };
}

function contentsOf(keys, summaries, unreadable) {
  const versions = [...summaries.values()];
  const isSuperseded = supersededBy(versions);
  const heads = versions.filter((version) => !isSuperseded(version));
  const imagesInUse = new Set(heads.map((head) => head.imageKey));
  return {
    keys,
    heads,
    designs: designsAmong(heads),
    unreadable: unreadable.filter(({ key }) => !isSuperseded(parseKey(key))),
    wants: (key) => !summaries.has(key) && !isSuperseded(parseKey(key)),
    // An image that no head uses may be the remains of an interrupted write.
    holdsImage: (key) => imagesInUse.has(key) && keys.includes(key),
  };
}

export function createCatalog(store) {
  let summaries = null;
  let indexed = new Set();

  async function readIndex() {
    try {
      const index = JSON.parse(new TextDecoder().decode(await store.get(INDEX_KEY)));
      return index.format === INDEX_FORMAT ? index.summaries.map((summary) => [summary.key, summary]) : [];
    } catch {
      // The index only saves time. Without it, every file is read.
      return [];
    }
  }

  return {
    /** Lists the store and reads what is new to it. `written` is a summary already in hand. */
    async read(written) {
      if (!summaries) {
        summaries = new Map(await readIndex());
        indexed = new Set(summaries.keys());
      }
      const keys = (await store.list()).filter(parseKey);
      const current = new Map();
      const unreadable = [];
      const readNew = async (key) => {
        try {
          current.set(key, key === written?.key ? written : summarise(key, await store.get(key)));
        } catch ({ designName = null, kind, message }) {
          unreadable.push({ key, name: designName, kind, message: kind ? message : `could not be read: ${message}` });
        }
      };
      for (const key of keys) if (summaries.has(key)) current.set(key, summaries.get(key));
      await Promise.all(keys.filter((key) => !current.has(key) && isVersionKey(key)).map(readNew));
      summaries = current;
      return contentsOf(keys, current, unreadable);
    },

    async writeIndex() {
      const keys = [...summaries.keys()];
      if (keys.length === indexed.size && keys.every((key) => indexed.has(key))) return;
      await store.put(INDEX_KEY, jsonBytes({ format: INDEX_FORMAT, summaries: [...summaries.values()] }));
      indexed = new Set(keys);
    },
  };
}
