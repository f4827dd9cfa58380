/** A binary heap, whose `pop` returns the entry with the lowest `priority`. */
export function createPriorityQueue() {
  const heap = [];
  return {
    push(entry) {
      let index = heap.length;
      while (index > 0) {
        const parentIndex = Math.floor((index - 1) / 2);
        if (heap[parentIndex].priority <= entry.priority) break;
        heap[index] = heap[parentIndex];
        index = parentIndex;
      }
      heap[index] = entry;
    },
    pop() {
      const first = heap[0];
      const last = heap.pop();
      if (heap.length === 0) return first;
      let index = 0;
      for (let child = 1; child < heap.length; child = 2 * index + 1) {
        if (heap[child + 1]?.priority < heap[child].priority) child += 1;
        if (last.priority <= heap[child].priority) break;
        heap[index] = heap[child];
        index = child;
      }
      heap[index] = last;
      return first;
    },
  };
}
