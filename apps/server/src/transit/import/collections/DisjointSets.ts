/** Union-find over the integers from 0 up to `size`. A set's root is its smallest element. */
export class DisjointSets {
  private readonly parents: Uint32Array;

  constructor(size: number) {
    this.parents = new Uint32Array(size).map((_zero, index) => index);
  }

  findRoot(element: number): number {
    const { parents } = this;
    let root = element;
    while (parents[root] !== root) {
      parents[root] = parents[parents[root]];
      root = parents[root];
    }
    return root;
  }

  mergeSets(first: number, second: number): void {
    const firstRoot = this.findRoot(first);
    const secondRoot = this.findRoot(second);
    this.parents[Math.max(firstRoot, secondRoot)] = Math.min(
      firstRoot,
      secondRoot,
    );
  }
}
