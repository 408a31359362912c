export const screensOf = ({Screen}, routes) =>
  routes.map(({path, ...screen}) => <Screen key={screen.name} {...screen} />);
