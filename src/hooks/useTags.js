import {weakMapMemoize} from '@reduxjs/toolkit';
import {useQuery} from '@tanstack/react-query';
import {useSelector} from 'react-redux';
import {tagsQuery} from '../api/tags';
import {selectTagEdits} from '../stores/slices/tagEdits';
import {editTags} from '../utils/archive/tagEdits';

const NONE = [];

// Every row asks, and all of them share one answer.
const withEdits = weakMapMemoize((saved, edits) =>
  [...edits.reduce(editTags, saved)].sort((a, b) =>
    a.name.localeCompare(b.name),
  ),
);

/** The account's tags by name, with the edits that are still on their way. */
export function useTags(options = {refetchOnMount: false}) {
  const query = useQuery({...tagsQuery, ...options});
  const tags = withEdits(query.data ?? NONE, useSelector(selectTagEdits));
  return {tags, query};
}

export const useTagsOf = ({tagIds}) =>
  useTags().tags.filter(({id}) => tagIds.includes(id));
