import { useMemo } from "react";
import { TABLE } from "../../database/events";
import { listTags } from "../../database/tags/tagRepository";
import { useQuery } from "../data/useQuery";

const TABLES = [TABLE.tags];

/** The names of the tags in use, most used first. */
export function useTags() {
  const { data } = useQuery(listTags, TABLES);
  return useMemo(() => data?.map((tag) => tag.name) ?? [], [data]);
}
