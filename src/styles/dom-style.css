/* React Native's defaults. In a layer, every other style wins over them. */
@layer plain {
  .view,
  .text {
    box-sizing: border-box;
    border: 0 solid;
  }

  .view {
    position: relative;
    display: flex;
    flex-direction: column;
    flex-shrink: 0;
    align-content: flex-start;
    align-items: stretch;
    min-width: 0;
    min-height: 0;
    margin: 0;
    padding: 0;
    background-color: transparent;
  }

  .text {
    display: inline;
    text-align: start;
    white-space: pre-wrap;
    overflow-wrap: break-word;
  }

  .line {
    max-width: 100%;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  .lines {
    display: -webkit-box;
    max-width: 100%;
    overflow: clip;
    -webkit-box-orient: vertical;
  }

  .icon {
    font: 1em / 1 MaterialDesignIcons;
    user-select: none;
    pointer-events: none;
  }
}
