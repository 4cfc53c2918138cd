/**
 * Runs in the page. Lists text that is cut off, spills out of its box, breaks inside a word or lies
 * on other text, and controls that are under 44 points or under the toast.
 */
export function layoutFaults(): string[] {
  const SLACK = 1
  const faults: string[] = []
  const root = document.querySelector('[role=dialog]') ?? document.getElementById('root')!
  const toast = document.querySelector('[data-testid=toast]')
  const inFront = (element: Element) =>
    element.checkVisibility() && !element.closest('[aria-hidden=true]')
  const overlap = (a: DOMRect, b: DOMRect) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > SLACK
  const above = (start: Element, test: (style: CSSStyleDeclaration) => boolean) => {
    let element: Element | null = start
    while (element && !test(getComputedStyle(element))) element = element.parentElement
    return element
  }
  // A font's line box is taller than its letters, so only the middle of it counts.
  const inkOf = (node: Node, start: number, end: number) => {
    const range = document.createRange()
    range.setStart(node, start)
    range.setEnd(node, end)
    return [...range.getClientRects()]
      .filter(({ width }) => width > 0)
      .map(({ x, y, width, height }) => new DOMRect(x, y + height / 5, width, height * 0.6))
  }

  const placed: { word: string; ink: DOMRect; owner: Element; scroller: Element | null }[] = []
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT)
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const owner = node.parentElement!
    const style = getComputedStyle(owner)
    const shortenedOnPurpose = style.webkitLineClamp !== 'none'
    if (!inFront(owner) || shortenedOnPurpose) continue
    if (style.textOverflow === 'ellipsis' && owner.scrollWidth > owner.clientWidth) {
      faults.push(`"${node.textContent}" is cut off`)
    }

    const frame = above(
      owner,
      (each) => parseFloat(each.borderLeftWidth) > 0,
    )?.getBoundingClientRect()
    const scroller = above(owner, (each) => each.overflowY === 'auto')
    const slides = above(owner, (each) => each.overflowX === 'auto')
    for (const { 0: word, index } of node.textContent!.matchAll(/[^\s\-/]+/g)) {
      const inks = inkOf(node, index, index + word.length)
      if (word.length <= 10 && inks.some((ink) => ink.top > inks[0].bottom))
        faults.push(`"${word}" is split`)
      for (const ink of inks) {
        const outer = frame ?? ink
        if (!slides && (outer.left < -SLACK || outer.right > innerWidth + SLACK))
          faults.push(`"${word}" runs off the side`)
        if (!scroller && (ink.top < 0 || ink.bottom > innerHeight))
          faults.push(`"${word}" cannot be scrolled to`)
        if (
          ink.left < outer.left ||
          ink.right > outer.right ||
          ink.top < outer.top ||
          ink.bottom > outer.bottom
        ) {
          if (!scroller || !root.matches('[role=dialog]'))
            faults.push(`"${word}" spills out of its box`)
        }
        if (toast?.contains(owner)) continue
        const under = placed.find(
          (other) =>
            other.owner !== owner && other.scroller === scroller && overlap(other.ink, ink),
        )
        if (under) faults.push(`"${word}" lies on "${under.word}"`)
        placed.push({ word, ink, owner, scroller })
      }
    }
  }

  for (const control of root.querySelectorAll(
    'button, input, [role=tab], [role=radio], [role=switch]',
  )) {
    if (!inFront(control)) continue
    const box = control.getBoundingClientRect()
    const name = control.ariaLabel ?? control.textContent
    if (Math.round(Math.min(box.width, box.height)) < 44)
      faults.push(`"${name}" is only ${box.width}×${box.height}`)
    const seenThrough = above(control, (each) => each.overflowY === 'auto') ?? control
    const covered =
      toast &&
      [control, seenThrough].every((each) =>
        overlap(each.getBoundingClientRect(), toast.getBoundingClientRect()),
      )
    if (covered && root.contains(toast)) faults.push(`the toast covers "${name}"`)
  }
  return faults
}
