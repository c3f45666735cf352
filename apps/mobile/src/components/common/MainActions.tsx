/** The top-bar actions of a tab's first screen: Favorites, Disruptions, Account. */
export function MainActions() {
  return <></>;
}
