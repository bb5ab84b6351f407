import type { Revision, VariantKey } from '@/storage';

function hasKey(revision: Revision, key: VariantKey): boolean {
  return (
    revision.format === key.format &&
    revision.operation === key.operation &&
    revision.tone === key.tone &&
    revision.variantIndex === key.variantIndex
  );
}

export function findRevision(
  revisions: Revision[],
  key: VariantKey
): Revision | undefined {
  return revisions.find((revision) => hasKey(revision, key));
}

/** Moves the changed revision to the end, or removes it when it holds nothing. */
export function upsertRevision(
  revisions: Revision[],
  key: VariantKey,
  changes: Partial<Revision>
): Revision[] {
  const revision: Revision = {
    ...key,
    editedSections: null,
    baseBody: '',
    copiedTexts: [],
    ...findRevision(revisions, key),
    ...changes,
  };
  const otherRevisions = revisions.filter((other) => !hasKey(other, key));
  const isEmpty = revision.editedSections === null && revision.copiedTexts.length === 0;
  return isEmpty ? otherRevisions : [...otherRevisions, revision];
}
