/** Lists of integers stored end to end, so that a run of lists is one slice. */
export interface PackedLists {
  /** List `i` is `values` from `offsets[i]` up to `offsets[i + 1]`. */
  offsets: Uint32Array;
  values: Uint32Array;
}

export function packLists(lists: number[][]): PackedLists {
  const offsets = new Uint32Array(lists.length + 1);
  const values = new Uint32Array(lists.reduce((count, list) => count + list.length, 0));
  let offset = 0;
  lists.forEach((list, index) => {
    for (const value of list) values[offset++] = value;
    offsets[index + 1] = offset;
  });
  return { offsets, values };
}

/** The values of the lists from `start` up to `end`, without copying. */
export function sliceLists({ offsets, values }: PackedLists, start: number, end: number): Uint32Array {
  return values.subarray(offsets[start], offsets[end]);
}
