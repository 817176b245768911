#panel .later {
  summary {
    color: var(--ink-soft);
    cursor: pointer;
  }
  .item {
    margin-top: 8px;
  }
}

#panel .notification {
  position: fixed;
  inset: 14px 8px auto;
  z-index: 10001;
  display: flex;
  border-radius: 20px;
  background: var(--raised);
  box-shadow:
    0 0 0 1px var(--line),
    0 8px 28px rgb(15 18 28 / 0.26);

  button {
    min-width: 44px;
    border-radius: 20px;
    background: none;
    color: var(--ink-soft);
    font: 22px Figtree-Regular;
  }
  button:first-child {
    display: flex;
    flex: 1;
    align-items: center;
    gap: 12px;
    padding: 12px 0 12px 14px;
    font: 14px/19px Figtree-Regular;
    text-align: start;
  }
  img {
    width: 38px;
    height: 38px;
  }
  span {
    min-width: 0;
  }
  strong {
    display: block;
    overflow: hidden;
    color: var(--ink);
    font: 15px/20px Figtree-SemiBold;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  @media (prefers-reduced-motion: no-preference) {
    transition: translate 250ms ease-out;
    @starting-style {
      translate: 0 -24px;
    }
  }
  @media (width >= 820px) {
    inset: calc(var(--frame-top) + 10px) auto auto calc(50% - 375px);
    width: 370px;
  }
}
