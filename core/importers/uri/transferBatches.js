// Finds the parts that are missing from one or more Google Authenticator exports.

/**
 * Returns `{ part, total }`, numbered from 1, for each part absent from the distinct `parts`.
 * Exports can lack a batch id, so two different parts with one index belong to two exports.
 */
export function findMissingParts(parts) {
  const countsByBatch = new Map();
  for (const { batchId, batchSize, batchIndex } of parts) {
    const key = `${batchId}/${batchSize}`;
    if (!countsByBatch.has(key)) countsByBatch.set(key, new Array(batchSize).fill(0));
    countsByBatch.get(key)[batchIndex] += 1;
  }
  return Array.from(countsByBatch.values()).flatMap((countsByIndex) => {
    const exportCount = Math.max(...countsByIndex);
    return countsByIndex.flatMap((count, index) =>
      new Array(exportCount - count).fill({ part: index + 1, total: countsByIndex.length }),
    );
  });
}
