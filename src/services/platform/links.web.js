export const openingLink = async () => location.href;

export const onLink = () => () => {};

export const linkTo = (path) => `${location.origin}/${path}`;

// The address bar shows the sign-in screen's address meanwhile, so the link is kept where a reload finds it.
export const keepLink = (link) => sessionStorage.setItem('link', link ?? '');

// In a browser, React Navigation starts from the address bar.
export const takeKeptLink = () => null;

export const showKeptLink = () => history.replaceState(history.state, '', sessionStorage.getItem('link') || '/');
