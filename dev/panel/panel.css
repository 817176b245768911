#panel {
  h2,
  h3 {
    margin: 0;
    font: 20px/28px Figtree-Bold;
  }
  h3 {
    color: var(--ink-soft);
    font: 13px/18px Figtree-SemiBold;
  }
  small {
    display: block;
    color: var(--ink-soft);
    font: 12px/17px Figtree-Regular;
  }
  header,
  .choice,
  .item {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
  }
  section {
    display: grid;
    gap: 8px;
    padding: 14px 0;
  }
  section + section {
    border-top: 1px solid var(--line);
  }

  button,
  a {
    padding: 6px 10px;
    border: 0;
    border-radius: 9px;
    background: var(--brand-tint);
    color: var(--brand);
    font: 13px/18px Figtree-SemiBold;
    text-decoration: none;
    cursor: pointer;
    &:active,
    &:disabled {
      opacity: 0.6;
    }
  }
  textarea {
    padding: 8px 10px;
    border: 1px solid var(--ink-soft);
    border-radius: 10px;
    background: none;
    color: inherit;
    font: inherit;
    resize: vertical;
  }
  code {
    font: 20px Figtree-Bold;
    letter-spacing: 2px;
    user-select: all;
  }

  .logins {
    display: flex;
    gap: 6px;
    a {
      flex: auto;
      padding: 8px;
    }
  }
  .pills {
    display: flex;
    flex-wrap: wrap;
    gap: 4px;
    button {
      padding: 4px 8px;
      border-radius: 99px;
      font-size: 12px;
    }
  }
  .item {
    padding: 8px 12px;
    border-radius: 10px;
    background: var(--panel);
    overflow-wrap: anywhere;
    > :last-child {
      flex: none;
    }
  }
  .choice [role='group'] {
    display: flex;
    padding: 2px;
    border-radius: 10px;
    background: var(--panel);
    button {
      background: none;
      color: var(--ink-soft);
    }
    [aria-pressed='true'] {
      background: var(--raised);
      color: var(--brand);
      box-shadow: 0 1px 3px rgb(15 18 28 / 0.12);
    }
  }

  .drawer {
    position: fixed;
    inset: 0;
    z-index: 10000;
    display: none;
    box-sizing: border-box;
    padding: 18px 18px 4px;
    overflow-y: auto;
    background: var(--canvas);
    scrollbar-width: thin;
  }
  .unfolded {
    display: block;
  }

  /* A sliver at the top centre, where no screen has a control. */
  .handle {
    position: fixed;
    top: 0;
    left: calc(50% - 24px);
    width: 48px;
    height: 12px;
    padding: 0;
    border-radius: 0 0 8px 8px;
    font: 9px/11px Figtree-SemiBold;
    &::after {
      content: 'DEV';
    }
  }

  @media (width >= 820px) {
    .handle,
    .fold {
      display: none;
    }
    .drawer {
      inset: var(--frame-top) auto auto calc(50% + 29px);
      display: block;
      width: 364px;
      max-height: var(--frame-height);
      border-radius: 20px;
      box-shadow: 0 0 0 1px var(--line);
    }
  }
}
